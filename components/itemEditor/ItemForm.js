import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { LIMITS } from '../../functions/shared/limits';
import { useSaveItem } from '../../hooks/items/useSaveItem';
import { useCanWrite } from '../../hooks/useAccount';
import { useOpenScreen } from '../../hooks/useScreens';
import { describeError, getErrorCode } from '../../utils/errors';
import { itemFormSchema, toFormValues } from '../../utils/itemForm';
import Button from '../Button';
import FieldError from '../forms/FieldError';
import FormScrollView from '../forms/FormScrollView';
import FormTextField from '../forms/FormTextField';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import Text from '../Text';
import AlternateTitlesField from './AlternateTitlesField';
import CoverField from './CoverField';
import DuplicateWarning from './DuplicateWarning';
import EventFields from './EventFields';
import KindFields from './KindFields';
import PlaceFields from './PlaceFields';
import WorkFields from './WorkFields';

const SUBMIT_TITLES = { create: 'Create item', edit: 'Save changes', correct: 'Save correction' };

function describeSaveError(error, mode) {
  const hasEditingEnded = mode === 'edit' && getErrorCode(error) === 'permission-denied';
  return hasEditingEnded
    ? `Items can be edited for ${LIMITS.itemEditHours} hours. Use “Report an error” on the item’s page.`
    : describeError(error);
}

/**
 * `mode` is `create`, `edit` or `correct`, and `initialItem` has at least `id`, `type` and `title`.
 * `onDone(itemId)` gets the saved item, or the duplicate that the member chose in place of a new one.
 */
export default function ItemForm({ mode, initialItem, reportId, isTypeFixed, onDone }) {
  const itemId = initialItem.id;
  const canWrite = useCanWrite();
  const openScreen = useOpenScreen();
  const [isUploading, setIsUploading] = useState(false);
  const [defaultValues] = useState(() => toFormValues(initialItem));
  const { control, formState, getFieldState, handleSubmit, trigger } = useForm({
    resolver: zodResolver(itemFormSchema),
    mode: 'onTouched',
    defaultValues,
  });
  const { isDirty, isSubmitted, errors } = formState;
  const [type, image] = useWatch({ control, name: ['type', 'image'] });
  const allowLeaving = useDiscardGuard(isDirty || isUploading);
  const write = useSaveItem({ mode, itemId, reportId, image, onSuccess: () => finish(itemId) });
  const isNew = mode === 'create';
  const hasTitle = type === 'work' || type === 'event';
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;

  function finish(resultItemId) {
    allowLeaving();
    onDone(resultItemId);
  }

  return (
    <FormScrollView>
      <CoverField control={control} itemId={itemId} onUploadingChange={setIsUploading} />
      <KindFields control={control} isTypeFixed={isTypeFixed} />
      <FormTextField
        control={control}
        name="title"
        label={hasTitle ? 'Title' : 'Name'}
        characterLimit={LIMITS.itemTitle}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DuplicateWarning
        control={control}
        itemId={itemId}
        actionTitle={isNew ? 'Use' : 'View'}
        onChoose={isNew ? finish : (id) => openScreen('Item', { itemId: id })}
      />
      <AlternateTitlesField control={control} noun={hasTitle ? 'title' : 'name'} />
      {type === 'work' && <WorkFields control={control} />}
      {type === 'event' && (
        <EventFields control={control} trigger={trigger} getFieldState={getFieldState} />
      )}
      {type === 'place' && <PlaceFields control={control} />}
      <FormTextField
        control={control}
        name="externalUrl"
        label="Link (optional)"
        placeholder="example.org/page"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FieldError
        message={
          hasFieldErrors
            ? 'Check the fields marked above.'
            : write.error && describeSaveError(write.error, mode)
        }
      />
      <Button
        title={SUBMIT_TITLES[mode]}
        size="large"
        isPending={write.isPending}
        isDisabled={!canWrite || isUploading}
        onPress={handleSubmit((fields) => write.submit(fields))}
      />
      {isNew && (
        <Text variant="metadata" color="textSecondary">
          Every member can see this item. You can edit it for {LIMITS.itemEditHours} hours, and it
          can’t be deleted.
        </Text>
      )}
    </FormScrollView>
  );
}
