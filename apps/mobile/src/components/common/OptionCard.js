import { createStylesHook } from '../../context/ThemeContext';
import { corners, spacing } from '../../styles';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

/** A card-sized radio button. */
export function OptionCard({ title, subtitle, icon, leading, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={corners.card}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        {icon ? <IconCircle icon={icon} /> : leading}
        <RowText title={title} subtitle={subtitle} />
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isSelected ? 'link' : 'muted'}
          size={24}
        />
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
