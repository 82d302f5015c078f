import { Alert } from 'react-native';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

export interface Dialogs {
  /** Asks in the system's own dialog. Dismissing it is a no. */
  confirm(question: Question): Promise<boolean>;
}

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, destructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: destructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
