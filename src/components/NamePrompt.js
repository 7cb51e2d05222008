import { useState } from 'react';
import { MAX_TEXT_LENGTH } from '../services/contract/limits.js';
import { Prompt } from './Paper';
import { TextField } from './TextField';

/**
 * Asks for a place's name, and stays open with what was typed until that is saved.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.initial
 * @param {string} props.placeholder The name that it has if the field is left empty.
 * @param {string | undefined} props.failure Why the last try was not saved.
 * @param {(name: string) => Promise<boolean>} props.onSave
 * @param {() => void} props.onClose
 */
export function NamePrompt({ title, initial, placeholder, failure, onSave, onClose }) {
  const [typed, setTyped] = useState(initial);
  const [isSaving, setSaving] = useState(false);
  const name = typed.replace(/\s+/g, ' ').trim();
  const tooLong = name.length > MAX_TEXT_LENGTH && `A name has at most ${MAX_TEXT_LENGTH} characters`;

  async function save() {
    if (isSaving || tooLong) return;
    setSaving(true);
    if (await onSave(name)) onClose();
    else setSaving(false);
  }
  return (
    <Prompt
      visible
      hasField
      title={title}
      onDismiss={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: isSaving ? 'Saving…' : 'Save', onPress: save },
      ]}
    >
      <TextField
        label="Name"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        placeholder={placeholder}
        error={tooLong || failure}
        autoFocus
        selectTextOnFocus
      />
    </Prompt>
  );
}
