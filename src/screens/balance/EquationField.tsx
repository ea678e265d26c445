import { memo, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { draftChanged, selectDraftText } from '../../store/equationSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IconButton } from '../components/IconButton';
import { TextField } from '../components/TextField';
import { SPACING, TYPOGRAPHY } from '../theme';
import { insertAtSelection, type Selection } from './insertAtSelection';

const MAX_VISIBLE_LINES = 4;
const VERTICAL_PADDING = 15;

export interface EquationFieldHandle {
  insertText: (text: string) => void;
  blur: () => void;
}

interface EquationFieldProps {
  isInvalid: boolean;
  onFocus: () => void;
  onSubmit: () => void;
  ref: Ref<EquationFieldHandle>;
}

export const EquationField = memo(function EquationField({
  isInvalid,
  onFocus,
  onSubmit,
  ref,
}: EquationFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const draftText = useAppSelector(selectDraftText);
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection | null>(null);
  // The selection is controlled only right after an edit of ours; otherwise the cursor jumps.
  const [pendingEdit, setPendingEdit] = useState<{ text: string; cursor: number } | null>(null);

  function applyEdit(edit: { text: string; cursor: number }): void {
    selectionRef.current = { start: edit.cursor, end: edit.cursor };
    setPendingEdit(edit);
    dispatch(draftChanged(edit.text));
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({
    insertText: text => applyEdit(insertAtSelection(draftText, selectionRef.current, text)),
    blur: () => inputRef.current?.blur(),
  }));

  return (
    <TextField
      ref={inputRef}
      label="Equation"
      placeholder="e.g. Fe + O2 -> Fe2O3"
      value={draftText}
      selection={
        pendingEdit?.text === draftText
          ? { start: pendingEdit.cursor, end: pendingEdit.cursor }
          : undefined
      }
      isInvalid={isInvalid}
      multiline
      blurOnSubmit
      enterKeyHint="go"
      onChangeText={text => {
        setPendingEdit(null);
        dispatch(draftChanged(text));
      }}
      onSelectionChange={event => {
        selectionRef.current = event.nativeEvent.selection;
        setPendingEdit(null);
      }}
      onFocus={onFocus}
      onSubmitEditing={onSubmit}
      style={styles.input}
      trailing={
        draftText !== '' && (
          <IconButton
            label="Clear equation"
            icon="close-circle"
            iconSize={20}
            onPress={() => applyEdit({ text: '', cursor: 0 })}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.field,
    maxHeight: MAX_VISIBLE_LINES * TYPOGRAPHY.field.lineHeight + 2 * VERTICAL_PADDING,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    paddingLeft: SPACING.lg,
    paddingRight: 0,
  },
});
