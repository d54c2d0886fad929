import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { TwilightBackdrop } from '../ui/TwilightBackdrop';
import type { PickerProps } from './ResultSection';
import { SearchResults } from './SearchResults';

interface Props extends PickerProps {
  header: ReactNode;
  autoFocus?: boolean;
  testID: string;
}

/** A search field above its results, shared by City Search and onboarding. */
export function PlacePickerScreen({ header, autoFocus, testID, ...pickerProps }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={header} backdrop={<TwilightBackdrop />} layout="fixed" testID={testID}>
        <TextField
          label={t('search.field')}
          isLabelHidden
          placeholder={t('search.placeholder')}
          icon={Search}
          value={text}
          onChangeText={changeText}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          trailing={
            text !== '' && (
              <IconButton
                icon={X}
                label={t('search.clear')}
                variant="plain"
                onPress={() => changeText('')}
              />
            )
          }
        />
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={() => Keyboard.dismiss()}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.results}
        >
          <AfterFirstPaint>
            <SearchResults text={deferredText} {...pickerProps} />
          </AfterFirstPaint>
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  results: { gap: SPACING.lg, paddingBottom: SPACING.xl },
});
