import { displayName } from '@convoy/core/schemas/account';

import { convoy } from '../services/convoy';
import useForm, { readerFor } from './useForm';

const read = readerFor({ displayName });

export default function useNameForm(onSaved) {
  return useForm({
    initial: { displayName: convoy.account.store.getState().user?.displayName ?? '' },
    read,
    async save(values) {
      await convoy.account.updateProfile(values);
      onSaved?.();
    },
  });
}
