import { useLayoutEffect, useRef, useState } from 'react';

import useTask from './useTask';

/** Turns `{ field: zodSchema }` into a reader for `useForm`. */
export const readerFor = (schemas) => (typed) => {
  const results = Object.entries(schemas).map(([name, schema]) => [name, schema.safeParse(typed[name])]);
  const failed = results.filter(([, result]) => !result.success);
  return failed.length
    ? { errors: Object.fromEntries(failed.map(([name, { error }]) => [name, error.issues[0].message])) }
    : { values: Object.fromEntries(results.map(([name, { data }]) => [name, data])) };
};

/**
 * Holds what is typed. `read(typed)` answers `{ values }` or `{ errors }`, and `save(values, extra)`
 * runs only on the first. What `save` throws about a field lands beside it too.
 */
export default function useForm({ initial, read = (values) => ({ values }), save }) {
  const [start] = useState(initial);
  const [typed, setTyped] = useState(start);
  const [errors, setErrors] = useState({});
  const [attention, setAttention] = useState(null);
  const task = useTask();

  // The first wrong field takes the focus, because on a small screen it may have scrolled away.
  function showErrors(found) {
    setErrors(found);
    setAttention({ name: Object.keys(typed).find((name) => found[name]) });
  }

  async function readAndSave(extra) {
    const reading = read(typed);
    showErrors(reading.errors ?? {});
    if (reading.errors) return;
    try {
      await save(reading.values, extra);
    } catch (error) {
      if (!Object.keys(error.fields ?? {}).some((name) => name in typed)) throw error;
      showErrors(error.fields);
    }
  }

  // Retry runs the task's job again, and must save what is on screen by then.
  const latest = useRef(null);
  useLayoutEffect(() => void (latest.current = readAndSave));
  const submit = (extra) => task.run(() => latest.current(extra));

  const field = (name) => ({
    value: typed[name],
    error: errors[name],
    attention: attention?.name === name ? attention : null,
    onChange(value) {
      setTyped((current) => ({ ...current, [name]: value }));
      setErrors((current) => ({ ...current, [name]: undefined }));
      task.reset();
    },
  });

  const dirty = Object.keys(typed).some((name) => typed[name] !== start[name]);
  return { typed, field, submit, dirty, task };
}
