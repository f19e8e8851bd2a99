import { zodResolver } from '@hookform/resolvers/zod';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import type { Api } from '../../services/api';
import type { WriteMetadata } from '../../services/api/types';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';

interface ReasonInput<Item> {
  item: Item;
  reason: string;
}

interface ReasonFormOptions<Item, Result> {
  /** The listed items. The draft of any other item does not block leaving. */
  items: readonly Item[];
  getDraftKey(item: Item): string;
  reasonSchema: z.ZodType<string, string>;
  send(
    api: Api,
    input: ReasonInput<Item>,
    metadata: WriteMetadata,
  ): Promise<Result>;
  queryKeys: readonly QueryKey[];
  onSuccess(result: Result, item: Item): void;
}

export interface ReasonForm<Item> {
  /** Stays set after the sheet closes, for its animation. */
  item: Item | undefined;
  isOpen: boolean;
  /** Must not be called while `isPending`: the response applies to `item`. */
  openForm(item: Item): void;
  closeForm(): void;
  submitForm(): void;
  control: Control<{ reason: string }>;
  isPending: boolean;
  error: Error | null;
  discardGuard: DiscardGuard;
}

/** An action on a list item that needs a reason. Keeps one draft for each item. */
export function useReasonForm<Item, Result>({
  items,
  getDraftKey,
  reasonSchema,
  send,
  queryKeys,
  onSuccess,
}: ReasonFormOptions<Item, Result>): ReasonForm<Item> {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);
  const [drafts, setDrafts] = useState<Partial<Record<string, string>>>({});
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(z.object({ reason: reasonSchema })),
  });

  const hasUnsentReason =
    (formState.isDirty && isOpen) ||
    items.some(listedItem => drafts[getDraftKey(listedItem)]?.trim());
  const discardGuard = useDiscardGuard(hasUnsentReason);

  function storeDraft(draftItem: Item, reason: string): void {
    setDrafts(current => ({ ...current, [getDraftKey(draftItem)]: reason }));
  }

  const write = useOnlineWrite({
    send,
    queryKeys,
    onSuccess(result, input) {
      storeDraft(input.item, '');
      setIsOpen(false);
      onSuccess(result, input.item);
    },
    // The sheet may have been closed while the request was in flight.
    onError: () => setIsOpen(true),
  });

  const openForm = useCallback(
    (nextItem: Item) => {
      reset({ reason: drafts[getDraftKey(nextItem)] ?? '' });
      setItem(nextItem);
      setIsOpen(true);
    },
    [drafts, getDraftKey, reset],
  );

  return {
    item,
    isOpen,
    openForm,
    closeForm() {
      if (item) {
        storeDraft(item, getValues('reason'));
      }
      setIsOpen(false);
      write.clearError();
    },
    submitForm: handleSubmit(
      ({ reason }) => item && write.run({ item, reason }),
    ),
    control,
    isPending: write.isPending,
    error: write.error,
    discardGuard,
  };
}
