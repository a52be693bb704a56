import { pickKeys } from '../utils/collections';

/** The path by which actions change collections, with undo and the toast that offers it. */
export function createChangeSlice({ set, get }) {
  /** Sets `changes` and `otherState` in one update, and dismisses the previous change's Undo toast. */
  function applyChanges(changes, otherState) {
    set((state) => ({
      ...changes,
      undoSnapshot: pickKeys(state, Object.keys(changes)),
      toast: state.toast?.hasUndo ? null : state.toast,
      ...otherState,
    }));
  }

  return {
    /** The collections that the latest change replaced, or null once it is undone. */
    undoSnapshot: null,
    /** `{ message, hasUndo }` or null. */
    toast: null,

    /** Replaces the collections in `changes` in one update. */
    commitChanges(changes) {
      applyChanges(changes);
    },

    /** Like `commitChanges`, and shows `message` with an Undo button in the same update. */
    commitWithUndo(changes, message) {
      applyChanges(changes, { toast: { message, hasUndo: true } });
    },

    /** Reverts the latest change. A second call does nothing. */
    undoLastChange() {
      const { undoSnapshot } = get();
      if (undoSnapshot) applyChanges(undoSnapshot, { undoSnapshot: null });
    },

    /** Shows and announces `message`. */
    showToast(message) {
      set({ toast: { message, hasUndo: false } });
    },

    /** Shows `message` with an Undo button, for a change that was committed beneath a sheet. */
    showUndoToast(message) {
      set({ toast: { message, hasUndo: true } });
    },

    dismissToast() {
      set({ toast: null });
    },
  };
}
