import { createContext, useContext, useLayoutEffect, useReducer, useState } from 'react';

export const FieldOrderContext = createContext(null);

/** State of `FieldOrderContext`: `fields` lists `{ name, isTextInput }` in layout order. */
export function useFieldOrder() {
  const [fields, setFields] = useState([]);
  const [revision, incrementRevision] = useReducer((count) => count + 1, 0);
  return { fields, setFields, revision, incrementRevision };
}

/**
 * Registers the field `name` and returns the name of the next text input, if there is one.
 * A mount makes every field register again; effects run in tree order, so the list stays sorted.
 */
export function useFieldRegistration(name, isTextInput) {
  const { fields, setFields, revision, incrementRevision } = useContext(FieldOrderContext);

  useLayoutEffect(() => incrementRevision(), [incrementRevision, name, isTextInput]);

  useLayoutEffect(() => {
    const entry = { name, isTextInput };
    setFields((entries) => [...entries, entry]);
    return () => setFields((entries) => entries.filter((candidate) => candidate !== entry));
  }, [name, isTextInput, revision, setFields]);

  const index = fields.findIndex((field) => field.name === name);
  return fields.slice(index + 1).find((field) => field.isTextInput)?.name;
}
