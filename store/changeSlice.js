import { addTopicSnapshots } from '../services/sessions/addTopicSnapshots';
import { assertValidChanges, findOversizedCollection } from '../services/storage/validateChanges';
import { pickKeys } from '../utils/collections';

/** The path by which actions change collections, with undo and the toast that offers it. */
export function createChangeSlice({ set, get }) {
  /** Validates `changes`, and sets them with `otherState` in one update. */
  function setValidChanges(changes, otherState) {
    assertValidChanges(get(), changes);
    const oversizedCollectionName = findOversizedCollection(get(), changes);
    if (oversizedCollectionName) {
      set({ oversizedCollectionName, undoSnapshot: null, toast: null });
      return false;
    }
    set({ ...changes, ...otherState });
    return true;
  }

  /** Makes `changes` the latest change, and dismisses the previous Undo toast. */
  function applyChanges(changes, otherState) {
    const state = get();
    return setValidChanges(changes, {
      oversizedCollectionName: null,
      undoSnapshot: pickKeys(state, Object.keys(changes)),
      toast: state.toast?.hasUndo || state.oversizedCollectionName ? null : state.toast,
      ...otherState,
    });
  }

  // Any change can redirect the derived topics, so the snapshots are taken on this shared path.
  function applyNewChanges(changes, otherState) {
    return applyChanges(addTopicSnapshots(get(), changes, new Date()), otherState);
  }

  return {
    /** The collections that the latest change replaced, or null once it is undone. */
    undoSnapshot: null,
    /** The collection whose limit refused the latest change, or null. */
    oversizedCollectionName: null,
    /** `{ message, hasUndo, action, isError }` or null. Screens read it through `selectVisibleToast`. */
    toast: null,

    /**
     * Replaces the collections in `changes` in one update. It throws on an invalid record, and
     * returns false when a collection would exceed its limit. Nothing changes in either case.
     */
    commitChanges: (changes) => applyNewChanges(changes),

    /**
     * Like `commitChanges`, and shows `message` with an Undo button in the same update. `action`,
     * a `{ label, onPress }`, adds a second button.
     */
    commitWithUndo: (changes, message, action) =>
      applyNewChanges(changes, { toast: { message, hasUndo: true, action } }),

    /** Validates like `commitChanges`, but Undo still reverts the change before this one. */
    commitOutsideUndo: (changes) => setValidChanges(changes),

    /** Reverts the latest change. A second call does nothing. */
    undoLastChange() {
      const { undoSnapshot } = get();
      if (undoSnapshot) applyChanges(undoSnapshot, { undoSnapshot: null });
    },

    /** Shows and announces the success `message`. */
    showToast(message) {
      set({ toast: { message, hasUndo: false } });
    },

    /** Shows and announces why an action failed or was refused. `action` adds a button. */
    showErrorToast(message, action) {
      set({ toast: { message, hasUndo: false, action, isError: true } });
    },

    dismissUndoToast() {
      if (get().toast?.hasUndo) set({ toast: null });
    },

    dismissToast() {
      set({ toast: null });
    },
  };
}

export function selectHasUnsavedChange({ hasSaveFailed, oversizedCollectionName }) {
  return hasSaveFailed || oversizedCollectionName !== null;
}

/** Returns the toast to show. A success message is hidden while a change is unsaved. */
export function selectVisibleToast(state) {
  return selectHasUnsavedChange(state) && !state.toast?.isError ? null : state.toast;
}
