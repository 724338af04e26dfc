import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

type RenderDialog<Result> = (closeDialog: (result?: Result) => void) => ReactElement;

type DialogRequest = { renderDialog: RenderDialog<unknown>; resolveResult: (result: unknown) => void };

/** Route parameters must be serializable, so the `Dialog` route receives a key into this map. */
export const dialogRequests = new Map<number, DialogRequest>();

let lastDialogId = 0;

function registerDialog(request: DialogRequest): number {
  lastDialogId += 1;
  dialogRequests.set(lastDialogId, request);
  return lastDialogId;
}

/** Resolves after the dialog has closed, to its result, or to `undefined` when the user dismissed it. */
type ShowDialog = <Result>(renderDialog: RenderDialog<Result>) => Promise<Result | undefined>;

/** Dialogs are routes, so the lock covers them and Android's back button closes them. */
export function useDialog(): ShowDialog {
  const navigation = useNavigation();
  return (renderDialog) =>
    new Promise((resolveResult) => {
      // A text field below a transparent route would keep the focus.
      Keyboard.dismiss();
      const dialogId = registerDialog({ renderDialog, resolveResult } as DialogRequest);
      navigation.dispatch(StackActions.push('Dialog', { dialogId }));
    });
}
