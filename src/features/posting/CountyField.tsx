import { CountySheet } from '@/features/listings';
import { FIELD_BOX, FieldFrame, Icon, optionsOf, Text, Touchable } from '@/ui';
import { COUNTIES } from '@lorg/contract';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useEditorForm } from './formValues';

const OPTIONS = optionsOf(COUNTIES);

export function CountyField({ onEdit }: { onEdit: () => void }): ReactNode {
  const { control } = useEditorForm();
  const { field, fieldState } = useController({
    control,
    name: 'county',
    rules: { onChange: onEdit },
  });
  const [isOpen, setIsOpen] = useState(false);
  const shown = field.value || 'Choose a county';

  return (
    <FieldFrame label="County" error={fieldState.error?.message}>
      <Touchable
        aria-label={`County: ${shown}`}
        onPress={() => setIsOpen(true)}
        className={`${FIELD_BOX} flex-row items-center border-line-strong px-3`}
      >
        <Text tone={field.value ? 'ink' : 'faint'} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} tone="soft" />
      </Touchable>
      {isOpen && (
        <CountySheet
          label="County"
          options={OPTIONS}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
