import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { toFailure, type Failure } from '@/domain/errors';
import type { FieldValue, Form, FormField } from '@/domain/form';
import type { OpenDocument } from '@/services/documents/open-documents';
import type { Engine } from '@/services/engine/client';
import { useRuntime } from '@/services/runtime-context';

export interface FormFilling {
  /** True even if all of its fields are read-only. */
  hasForm: boolean;
  /** Those that can be filled, with the values that the user has given them. */
  fields: FormField[];
  entries: [name: string, value: FieldValue][];
  /** Why a form cannot be filled. */
  failure: Failure | undefined;
  fill(field: FormField, value: FieldValue): void;
}

const NO_FORM: Form = { fields: [], isXfaOnly: false };
const XFA_ONLY: Failure = { code: 'xfaOnlyForm', details: {} };

async function readForm(engine: Engine, { sessionId, source }: OpenDocument): Promise<Form> {
  if (!(await engine.run('hasForm', { sessionId }))) return NO_FORM;
  const worker = engine.startWorker();
  return worker.run('readForm', { source }).finally(worker.end);
}

export function useForm(document: OpenDocument): FormFilling {
  const { engine } = useRuntime();
  const [entries, setEntries] = useState<FormFilling['entries']>([]);
  const { data: form = NO_FORM, error } = useQuery({
    queryKey: ['form', document.sessionId],
    queryFn: () => readForm(engine, document),
    placeholderData: keepPreviousData,
    // It holds the values of what may be a protected document.
    gcTime: 0,
  });

  const fields = useMemo(() => {
    const given = new Map(entries);
    return form.fields
      .filter(({ isReadOnly }) => !isReadOnly)
      .map((field) => (given.has(field.name) ? { ...field, value: given.get(field.name) ?? '' } : field));
  }, [form, entries]);

  const xfaFailure = form.isXfaOnly ? XFA_ONLY : undefined;
  return {
    hasForm: form.fields.length > 0,
    fields,
    entries,
    failure: error ? toFailure(error) : xfaFailure,
    fill: ({ name }, value) => setEntries((earlier) => [...new Map(earlier).set(name, value)]),
  };
}
