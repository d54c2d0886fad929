import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONTS, RADII, SPACING } from '../../constants/theme';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles, useColors, useThemeName } from './theme';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` as the accessible name only, for a search field. */
  isLabelHidden?: boolean;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  error?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
}

export function TextField({ label, isLabelHidden, hint, error, icon, trailing, ...props }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Row justify="space-between" gap="sm">
          <Text variant="captionStrong">{label}</Text>
          <Text variant="footnote" color="muted">
            {hint}
          </Text>
        </Row>
      )}
      <Row
        gap="sm"
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance={themeName === 'night' ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {trailing}
      </Row>
      {error !== undefined && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingLeft: SPACING.md,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
}));
