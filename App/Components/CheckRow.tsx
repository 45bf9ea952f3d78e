import {Colors} from '../Theme';
import {ListRow} from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onToggle: () => void;
  role?: 'checkbox' | 'radio';
};

const ICONS = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

export function CheckRow({title, subtitle, isChecked, onToggle, role = 'checkbox'}: Props) {
  return (
    <ListRow
      role={role}
      aria-label={title}
      aria-checked={isChecked}
      title={title}
      subtitle={subtitle}
      icon={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      iconSize={role === 'checkbox' ? 32 : 26}
      iconColor={isChecked ? Colors.passed : Colors.textMuted}
      trailing={null}
      onPress={onToggle}
    />
  );
}
