import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} color="textSecondary" size={20} />}
      trailing={
        props.value !== '' && (
          <IconButton icon={X} label="Clear search" onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
