import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../../theme/tokens';
import { Button } from '../../ui/Button';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { AppText } from '../../ui/AppText';
import { SCREEN_CONTENT_PADDING } from '../../ui/Screen';
import { ImportFrame } from '../ImportFrame';
import { PendingFileNotice } from '../PendingFileNotice';

/** Takes a copied table or the lines of a message. The input fills the space above the keyboard. */
export function PasteText({ initialText, onEdit, onSubmit, onClose, onOpenPendingFile }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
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
      isScrollable={false}
      hasFooterBar
      footer={
        <Button
          label={t('import.paste.submit')}
          disabled={!hasText}
          onPress={() => onSubmit(text)}
        />
      }
    >
      {onOpenPendingFile && <PendingFileNotice onOpen={onOpenPendingFile} />}
      <View style={styles.content}>
        <AppText variant="caption" color="textSecondary">
          {t('import.paste.fieldLabel')}
        </AppText>
        <TextInput
          aria-label={t('import.paste.fieldLabel')}
          placeholder={t('import.paste.placeholder')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          value={text}
          onChangeText={changeText}
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
      </View>
      <DiscardSheet sheet={discardSheet} />
    </ImportFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flex: 1, gap: 6, ...SCREEN_CONTENT_PADDING },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    paddingHorizontal: SPACING.card,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.text,
  },
}));
