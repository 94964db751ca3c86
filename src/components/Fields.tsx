import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, TOUCH_TARGET, TYPE } from '@/constants/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Label } from './Label';
import { usePalette } from './palette';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** A control inside the field's end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function BareInput({ style, ...input }: TextInputProps): ReactNode {
  const { ink, muted, isDark } = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={muted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...input}
      style={[TYPE.field, styles.input, { color: ink }, style]}
    />
  );
}

export function TextField({ label, hint, error, trailing, onFocus, onBlur, ...input }: TextFieldProps): ReactNode {
  const { well, outline, brand, danger } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? brand : outline;
  return (
    <View style={styles.field}>
      <Label type="hint" color="muted">
        {label}
      </Label>
      <View style={[styles.box, { backgroundColor: well, borderColor: error ? danger : restingBorder }]}>
        <BareInput
          aria-label={label}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <Label type="caption" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined} aria-live="polite">
          {error || hint}
        </Label>
      )}
    </View>
  );
}

export function PasswordField(field: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      secureTextEntry={!isShown}
      {...field}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          color="muted"
          label={t(isShown ? 'password.hide' : 'password.show')}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { card, line } = usePalette();
  return (
    <View style={[styles.box, styles.search, { backgroundColor: card, borderColor: line }]}>
      <Icon name="search" color="brand" />
      <BareInput
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.3}
        {...input}
      />
      {input.value !== '' && (
        <IconButton icon="x-circle" color="muted" label={t('clearSearch')} onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field, borderWidth: 1 },
  search: { borderRadius: RADIUS.choice, paddingLeft: 14 },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, padding: 12, outlineStyle: 'solid', outlineWidth: 0 },
});
