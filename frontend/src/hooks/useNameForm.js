import { convoy } from '../services/convoy';
import useForm from './useForm';

export default function useNameForm(onSaved) {
  return useForm({
    initial: { displayName: convoy.account.store.getState().user?.displayName ?? '' },
    async save(values) {
      await convoy.account.updateProfile(values);
      onSaved?.();
    },
  });
}
