import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  lift: (): void => trigger('impactMedium'),
  drop: (): void => trigger('impactLight'),
  refuse: (): void => trigger('notificationError'),
};
