import { useEntitlements } from '../../hooks/useEntitlements';
import { CoachChat } from './CoachChat';
import { LockedCoach } from './LockedCoach';

export function CoachScreen() {
  const { canUseCoach } = useEntitlements();
  return canUseCoach ? <CoachChat /> : <LockedCoach />;
}
