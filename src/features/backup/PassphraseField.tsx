import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/ui/Button';
import { TextField } from '@/ui/forms/TextField';

export function PassphraseField(props: ComponentProps<typeof TextField>): ReactElement {
  const { t } = useLingui();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      suffix={
        <View style={{ marginRight: -10 }}>
          <IconButton
            label={isVisible ? t`Hide the passphrase` : t`Show the passphrase`}
            icon={isVisible ? EyeOff : Eye}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}
