import { zodResolver } from '@hookform/resolvers/zod';
import {
  enrolmentRequestSchema,
  membershipFieldsSchema,
  parseEmailList,
  type Catalog,
  type EnrolmentRequest,
  type EnrolmentResult,
  type Role,
} from '@wardtally/domain';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { CATALOG_QUERY_KEY } from '../../services/catalog';
import { getDefaultDepartmentId } from '../../services/setup/setupOptions';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';

const formSchema = membershipFieldsSchema.extend({
  emailList: z.string().superRefine((text, context) => {
    const { error } = enrolmentRequestSchema.shape.emails.safeParse(
      parseEmailList(text),
    );
    if (error) {
      context.addIssue(error.issues[0].message);
    }
  }),
});

export interface Enrolment {
  control: Control<z.infer<typeof formSchema>>;
  emailCount: number;
  enrolPeople(): void;
  isSaving: boolean;
  error: Error | null;
  /** Set once the list is processed. People who were not added come first. */
  results: EnrolmentResult[] | undefined;
  /** Returns to the form, which holds the entries that failed. */
  closeResults(): void;
  discardGuard: DiscardGuard;
}

export function useEnrolment(catalog: Catalog, initialRole: Role): Enrolment {
  const [results, setResults] = useState<EnrolmentResult[]>();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      emailList: '',
      role: initialRole,
      homeDepartmentId: getDefaultDepartmentId(catalog),
    },
  });
  const emailCount = parseEmailList(form.watch('emailList')).length;

  const write = useOnlineWrite({
    send: (api, request: EnrolmentRequest, metadata) =>
      api.setup.enrolMembers(request, metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess(response) {
      const failed = response.results.filter(({ member }) => !member);
      const succeeded = response.results.filter(({ member }) => member);
      form.reset({
        ...form.getValues(),
        emailList: failed.map(({ email }) => email).join('\n'),
      });
      setResults([...failed, ...succeeded]);
    },
  });

  return {
    control: form.control,
    emailCount,
    enrolPeople: form.handleSubmit(
      ({ emailList, ...fields }) =>
        write.run({ ...fields, emails: parseEmailList(emailList) }),
      // The keyboard may cover the field with the error.
      () => Keyboard.dismiss(),
    ),
    isSaving: write.isPending,
    error: write.error,
    results,
    closeResults: () => setResults(undefined),
    discardGuard: useDiscardGuard(!results && emailCount > 0),
  };
}
