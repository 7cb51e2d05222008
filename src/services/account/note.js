import { usePreferenceStore } from '../preferences';
import { changeSettings } from './settings';
import { useAccount } from './useAccount';

/** @param {string | null} note */
function saveNote(note) {
  changeSettings({ note });
  usePreferenceStore.setState({ noteDraft: null });
}

/** The note as it is being edited. A draft stays on the phone, also after Back, until it is saved. */
export function useNote() {
  const stored = useAccount()?.note ?? null;
  const { note: unsent } = usePreferenceStore((state) => state.unsentSettings);
  const draft = usePreferenceStore((state) => state.noteDraft);
  const note = unsent === undefined ? stored : unsent;

  /** @returns {'none' | 'saved' | 'sending' | 'withdrawing' | 'draft'} */
  function statusOf() {
    if (draft !== null && draft.trim() !== (note ?? '')) return 'draft';
    if (unsent !== undefined) return unsent ? 'sending' : 'withdrawing';
    return note ? 'saved' : 'none';
  }

  return {
    text: draft ?? note ?? '',
    status: statusOf(),
    hasNote: note !== null,
    /** @param {string} text */
    type: (text) => usePreferenceStore.setState({ noteDraft: text }),
    // Pasted text can hold characters that the server refuses, and that nobody would miss.
    save: () => saveNote((draft ?? '').replace(/[^\P{Cc}\n]/gu, ' ').trim() || null),
    clear: () => saveNote(null),
  };
}
