import {
  Group,
  NativeSelect,
  Stack,
  Switch,
  Text,
  Textarea,
  TextInput,
} from '@mantine/core';
import { capitalizeFirstLetter, PRODUCT_KINDS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import type { ProductFormValues } from '../../helpers/productForm';
import { SectionCard } from '../SectionCard';

const KIND_OPTIONS = PRODUCT_KINDS.map(kind => ({
  value: kind,
  label: capitalizeFirstLetter(kind),
}));

interface ProductFieldsProps {
  form: UseFormReturn<ProductFormValues>;
  isNew: boolean;
}

export function ProductFields({
  form,
  isNew,
}: ProductFieldsProps): ReactElement {
  const { register, control } = form;
  const { errors } = form.formState;
  return (
    <SectionCard title="Details">
      <Stack>
        <TextInput
          {...register('name')}
          label="Name"
          size="md"
          autoComplete="off"
          error={errors.name?.message}
        />
        {isNew && (
          <Group grow align="flex-start">
            <TextInput
              {...register('sku')}
              label="SKU"
              description="Can't be changed later."
              size="md"
              autoComplete="off"
              error={errors.sku?.message}
            />
            <NativeSelect
              {...register('kind')}
              label="Kind"
              description="The shop lists supplements."
              size="md"
              data={KIND_OPTIONS}
            />
          </Group>
        )}
        <Textarea
          {...register('description')}
          label="Description"
          size="md"
          autosize
          minRows={4}
          error={errors.description?.message}
        />
        <TextInput
          {...register('priceText')}
          label="Price"
          size="md"
          maw={300}
          inputMode="decimal"
          autoComplete="off"
          leftSection={<Text>£</Text>}
          error={errors.priceText?.message}
        />
        <Controller
          control={control}
          name="inStock"
          render={({ field }) => (
            <Switch
              label="In stock"
              size="md"
              checked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Stack>
    </SectionCard>
  );
}
