import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';

interface VersionedFields<Fields, Version> {
  version: Version;
  fields: Fields;
}

export interface VersionedForm<Fields extends FieldValues, Version> {
  form: UseFormReturn<Fields>;
  /** The version that the user's edits are based on. */
  baseVersion: Version;
  /** Set if someone else has saved the record since the user began to edit. */
  loadLatestVersion?(): void;
  discardGuard: DiscardGuard;
}

/** Follows `latest` until the first edit, because a cached record may be stale. */
export function useVersionedForm<
  Fields extends FieldValues,
  Version extends number | undefined,
>(
  schema: z.ZodType<Fields, Fields>,
  latest: VersionedFields<Fields, Version>,
): VersionedForm<Fields, Version> {
  const [base, setBase] = useState(latest);
  const form = useForm<Fields>({
    resolver: zodResolver(schema),
    values: base.fields,
  });
  const { isDirty } = form.formState;
  const isStale = base.version !== latest.version;
  if (isStale && !isDirty) {
    setBase(latest);
  }

  function loadLatestVersion(): void {
    setBase(latest);
    form.reset(latest.fields);
  }

  return {
    form,
    baseVersion: base.version,
    loadLatestVersion: isStale ? loadLatestVersion : undefined,
    discardGuard: useDiscardGuard(isDirty),
  };
}
