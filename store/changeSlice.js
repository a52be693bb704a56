import { pickKeys } from '../utils/collections';

/** The path by which actions change collections, with undo and the toast that offers it. */
export function createChangeSlice({ set, get }) {
  return {
    /** The collections as they were before the latest change, if that change was undoable. */
    undoSnapshot: null,
    /** `{ message, hasUndo }` or null. */
    toast: null,

    /** Replaces the collections in `changes` in one update, which ends any earlier undo. */
    commitChanges(changes, { isUndoable = false } = {}) {
      set((state) => ({
        ...changes,
        undoSnapshot: isUndoable ? pickKeys(state, Object.keys(changes)) : null,
        toast: state.toast?.hasUndo ? null : state.toast,
      }));
    },

    undoLastChange() {
      const { undoSnapshot, commitChanges } = get();
      if (undoSnapshot) commitChanges(undoSnapshot);
    },

    /** Shows and announces `message`. `hasUndo` offers to undo the latest change. */
    showToast(message, { hasUndo = false } = {}) {
      set((state) => ({ toast: { message, hasUndo: hasUndo && state.undoSnapshot !== null } }));
    },

    dismissToast() {
      set({ toast: null });
    },
  };
}
