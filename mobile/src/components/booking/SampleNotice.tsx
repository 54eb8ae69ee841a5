import type { ReactElement } from 'react';
import { Notice } from '../ui';

const MESSAGES = {
  hotels: 'Sample hotels: their names and prices are made up, and no money moves.',
  tickets: 'Sample offers: these tickets give no real entry, and no money moves.',
  bookings: 'Sample bookings: no money moves, and nothing real is reserved.',
};

interface SampleNoticeProps {
  about: keyof typeof MESSAGES;
}

export function SampleNotice({ about }: SampleNoticeProps): ReactElement {
  return <Notice icon="flask-outline" message={MESSAGES[about]} />;
}
