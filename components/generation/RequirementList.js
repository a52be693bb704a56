import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import {
  describeAvailabilityRequirement,
  describeExamRequirement,
} from '../../services/planner/describeRequirements';
import * as icons from '../../theme/icons';
import { CardList } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const MET_ICON = { icon: icons.circleCheck, color: 'success' };
const UNMET_ICON = { icon: icons.circleDashed, color: 'textSecondary' };

function RequirementRow({ isMet, ...rowProps }) {
  const iconProps = isMet ? MET_ICON : UNMET_ICON;

  return <ListRow hasChevron leading={<Icon size={24} {...iconProps} />} {...rowProps} />;
}

/** The two things that a plan `input` needs. `onNavigate` receives the route that edits one. */
export function RequirementList({ input, onNavigate }) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <CardList>
      <RequirementRow
        {...describeExamRequirement(input, { t, formatter })}
        onPress={() => onNavigate('/subjects')}
      />
      <RequirementRow
        {...describeAvailabilityRequirement(input, { t, formatter })}
        onPress={() => onNavigate('/availability')}
      />
    </CardList>
  );
}
