import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InputButton } from './InputButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchInputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Shows `label` as its placeholder. */
export function SearchInput(props: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = <InputButton icon={X} label={t('controls.clearSearch')} onPress={() => props.onChangeText('')} />;

  return (
    <TextInput
      role="searchbox"
      icon={Search}
      isLabelHidden
      placeholder={props.label}
      enterKeyHint="search"
      autoCorrect={false}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
