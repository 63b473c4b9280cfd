import { activateGoal, addGoal, deleteGoal, editGoal } from '../../actions/goals';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useCommit, WRITE_FAILED_TOAST } from '../../hooks/useCommit';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentMoment } from '../../hooks/useCurrentMoment';
import { useFormat } from '../../hooks/useFormat';
import { createId } from '../../utils/ids';

/** Returns the operations that change goals and their photo files. Each resolves with a boolean. */
export function useGoalMutations() {
  const { photos } = useServices();
  const commit = useCommit();
  const getCurrentMoment = useCurrentMoment();
  const requestConfirmation = useConfirm();
  const { formatMoney } = useFormat();
  const { showToast } = useToast();

  async function removePhoto(photoUri) {
    // After a failure, UnusedPhotoCleaner deletes the file at the next launch.
    if (photoUri) await photos.remove(photoUri).catch(() => {});
  }

  function commitFields(goal, fields) {
    if (goal) return commit(editGoal, { ...fields, id: goal.id });
    return commit(addGoal, { ...fields, id: createId(), moment: getCurrentMoment() });
  }

  async function commitFieldsWithPhoto(goal, fields, base64) {
    const photoUri = await photos.saveBase64(base64).catch(() => null);
    if (photoUri === null) {
      showToast(WRITE_FAILED_TOAST);
      return false;
    }
    const isSaved = await commitFields(goal, { ...fields, photoUri });
    if (!isSaved) await removePhoto(photoUri);
    return isSaved;
  }

  /**
   * Edits `goal`, or adds a goal if it is null. `photo` is `{ base64 }` for a newly picked photo,
   * `{ photoUri }` for the stored one, or null for none.
   */
  async function saveGoal(goal, { photo, ...fields }) {
    const keptPhotoUri = photo?.photoUri ?? null;
    const isSaved = photo?.base64
      ? await commitFieldsWithPhoto(goal, fields, photo.base64)
      : await commitFields(goal, { ...fields, photoUri: keptPhotoUri });
    if (isSaved && keptPhotoUri === null) await removePhoto(goal?.photoUri);
    return isSaved;
  }

  async function switchToGoal(goal) {
    const isSaved = await commit(activateGoal, { id: goal.id, today: getCurrentMoment().day });
    if (isSaved) showToast({ message: `New savings now go to ${goal.name}.` });
    return isSaved;
  }

  async function confirmAndDeleteGoal(goal) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this goal?',
      message:
        goal.savedAmount > 0
          ? `The ${formatMoney(goal.savedAmount)} saved for ${goal.name} stays yours, for another goal.`
          : `Nothing is saved for ${goal.name} yet.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await commit(deleteGoal, goal.id));
    if (isDeleted) await removePhoto(goal.photoUri);
    return isDeleted;
  }

  return { saveGoal, switchToGoal, confirmAndDeleteGoal };
}
