import { useState } from 'react';

import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useTranslation } from '../../../hooks/useTranslation';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { TextField } from '../../ui/form/TextField';
import { ImportFrame } from '../ImportFrame';

/** Takes a copied table or the lines of a message. */
export function PasteText({ initialText, onEdit, onSubmit, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const hasText = text.trim() !== '';
  const { discardSheet } = useDiscardGuard(hasText);

  function changeText(nextText) {
    setText(nextText);
    onEdit();
  }

  return (
    <ImportFrame
      title={t('import.paste.title')}
      onBack={hasText ? null : onClose}
      hasTextInputs
      hasFooterBar
      footer={
        <Button
          label={t('import.paste.submit')}
          disabled={!hasText}
          onPress={() => onSubmit(text)}
        />
      }
    >
      <TextField
        label={t('import.paste.fieldLabel')}
        placeholder={t('import.paste.placeholder')}
        value={text}
        onChangeText={changeText}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AppText variant="caption" color="textSecondary">
        {t('import.paste.hint')}
      </AppText>
      <DiscardSheet sheet={discardSheet} />
    </ImportFrame>
  );
}
