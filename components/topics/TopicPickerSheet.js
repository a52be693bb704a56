import { useState } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { foldText } from '../../utils/cleanText';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { CheckboxRow } from '../ui/CheckboxRow';
import { createSheetComponent } from '../ui/createSheetComponent';
import { TextField } from '../ui/form/TextField';
import { ConfidenceLabel } from './ConfidenceMeter';

// A sheet's content is not virtualised, so a long list is searched or extended a page at a time.
const PAGE_SIZE = 20;

function TopicPickerSheetContent({ sheet, topics, pickedIds, onChange }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const searchText = foldText(query.trim());
  const matchingTopics = topics.filter(({ title }) => foldText(title).includes(searchText));
  const visibleTopics = matchingTopics.filter(
    ({ id }, index) => index < rowCount || pickedIds.includes(id),
  );

  function toggleTopic(topicId) {
    const otherIds = pickedIds.filter((id) => id !== topicId);
    onChange(pickedIds.includes(topicId) ? otherIds : [...otherIds, topicId]);
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t('topics.picker.title')}
      footer={<Button label={t('common.done')} onPress={sheet.close} />}
    >
      {topics.length > PAGE_SIZE && (
        <TextField
          isLabelHidden
          label={t('topics.picker.search')}
          placeholder={t('topics.picker.search')}
          icon={icons.search}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t(visibleTopics.length > 0 ? 'topics.picker.hint' : 'topics.picker.noMatch')}
      </AppText>
      {visibleTopics.length > 0 && (
        <CardList>
          {visibleTopics.map(({ id, title, confidence }) => (
            <CheckboxRow
              key={id}
              isChecked={pickedIds.includes(id)}
              title={title}
              isMarkLeading
              status={confidence && <ConfidenceLabel confidence={confidence} />}
              onChange={() => toggleTopic(id)}
            />
          ))}
        </CardList>
      )}
      {visibleTopics.length < matchingTopics.length && (
        <Button
          variant="secondary"
          label={t('topics.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </BottomSheet>
  );
}

/** A checklist of `topics`. `onChange` receives the next `pickedIds` on every tap. */
export const TopicPickerSheet = createSheetComponent(TopicPickerSheetContent);
