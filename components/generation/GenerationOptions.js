import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { CardList } from '../ui/Card';
import { CheckboxRow } from '../ui/CheckboxRow';
import { useSessionNames } from './useSessionNames';

function OptionRow({ form, name, ...textProps }) {
  return (
    <CheckboxRow
      isChecked={form.options[name]}
      onChange={() => form.toggleOption(name)}
      {...textProps}
    />
  );
}

function RemovalRow({ form, name }) {
  const { t } = useTranslation();
  const sessions = useSessionNames(form.offers[name]);
  const count = form.offers[name].length;

  return (
    <OptionRow
      form={form}
      name={name}
      title={t('generation.locked.remove', { count })}
      subtitle={t(`generation.locked.${name}`, { count, sessions })}
    />
  );
}

/** A checkbox for each offer of `form`, which comes from `useGenerationForm`. */
export function GenerationOptions({ form }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { newSeason, obsolete, unavailable } = form.offers;

  if (!newSeason && obsolete.length === 0 && unavailable.length === 0) return null;

  return (
    <CardList>
      {newSeason && (
        <OptionRow
          form={form}
          name="newSeason"
          title={t('generation.newSeason.title')}
          subtitle={t('generation.newSeason.hint', { date: formatDate(newSeason) })}
        />
      )}
      {obsolete.length > 0 && <RemovalRow form={form} name="obsolete" />}
      {unavailable.length > 0 && <RemovalRow form={form} name="unavailable" />}
    </CardList>
  );
}
