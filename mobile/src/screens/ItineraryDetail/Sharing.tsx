import type { Itinerary } from '@trip-planner/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { failureMessage } from '../../api/ApiFailure';
import { useSetVisibility } from '../../api/itineraries';
import { Button, Chip, ChipRow, Notice, Sheet, showToast, Text, Toggle } from '../../components/ui';
import { shareLink } from '../../lib/shareSheet';

const WHAT_SHOWS =
  'Anyone can see the title, your name, the cities and the stops with their times. The link also shows your dates. Notes, bookings and budget stay private.';

interface SharingProps {
  itinerary: Itinerary;
  /** Further chips for the row that holds "Share link". */
  children: ReactNode;
}

export function Sharing({
  itinerary: { id, title, visibility, shareUrl },
  children,
}: SharingProps): ReactElement {
  const change = useSetVisibility(id);
  const [asking, setAsking] = useState(false);

  const share = async (url: string): Promise<void> => {
    try {
      if ((await shareLink({ title, url })) === 'copied') {
        showToast({ message: 'Link copied' });
      }
    } catch {
      showToast({ message: `That could not be shared. The link is ${url}` });
    }
  };
  const publishAndShare = (): void =>
    change.mutate('public', {
      onSettled: () => setAsking(false),
      onSuccess: published => published.shareUrl && share(published.shareUrl),
    });

  return (
    <>
      <ChipRow>
        <Chip
          icon="share-outline"
          label="Share link"
          onPress={() => (shareUrl ? share(shareUrl) : setAsking(true))}
        />
        {children}
      </ChipRow>
      <Toggle
        label="Public"
        detail={WHAT_SHOWS}
        value={(change.isPending ? change.variables : visibility) === 'public'}
        disabled={change.isPending}
        onChange={on => change.mutate(on ? 'public' : 'private')}
      />
      {change.error && (
        <Notice
          color="danger"
          message={`It is still ${visibility}. ${failureMessage(change.error)}`}
        />
      )}
      {asking && (
        <Sheet
          title="A link needs a public trip"
          onClose={() => setAsking(false)}
          footer={
            <Button
              label="Make public and share"
              busy={change.isPending}
              onPress={publishAndShare}
            />
          }>
          <Text>{`${WHAT_SHOWS} Making it private again ends the link for good.`}</Text>
        </Sheet>
      )}
    </>
  );
}
