import { ChoiceList } from '@/ui/forms/ChoiceList';
import type { Option } from '@/ui/forms/option';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

import { useDialog } from './useDialog';

/** Without a current `value`, the options are actions and are drawn as buttons. */
type OptionRequest<Value> = { title: string; message?: string; options: readonly Option<Value>[]; value?: Value };

/** Resolves to `undefined` when the user dismisses the sheet. */
type PickOption = <Value extends string | number>(request: OptionRequest<Value>) => Promise<Value | undefined>;

export function useOptionPicker(): PickOption {
  const showDialog = useDialog();
  return ({ title, message, options, value }) =>
    showDialog((closeDialog) => (
      <Sheet title={title}>
        {message !== undefined && <Text color="textMuted">{message}</Text>}
        {value === undefined ? (
          options.map((option) => (
            <ListRow
              key={option.value}
              icon={option.icon}
              tone={option.tone}
              title={option.label}
              subtitle={option.description}
              onPress={() => closeDialog(option.value)}
            />
          ))
        ) : (
          <ChoiceList label={title} options={options} value={value} onChange={closeDialog} />
        )}
      </Sheet>
    ));
}
