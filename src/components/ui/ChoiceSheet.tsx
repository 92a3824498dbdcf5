import {Rows} from './Card';
import {Row, type RowProps} from './Row';
import {Sheet} from './Sheet';

interface ChoiceSheetProps<Value> {
  title: string;
  options: readonly Value[];
  value: Value;
  rowOf(option: Value): RowProps;
  onPick(option: NoInfer<Value>): void;
  onClose(): void;
}

export function ChoiceSheet<Value extends string | null>({
  title,
  options,
  value,
  rowOf,
  onPick,
  onClose,
}: ChoiceSheetProps<Value>) {
  const pick = (option: Value) => () => {
    onClose();
    onPick(option);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Rows role="radiogroup" aria-label={title}>
        {options.map(option => (
          <Row key={option} {...rowOf(option)} checked={option === value} onPress={pick(option)} />
        ))}
      </Rows>
    </Sheet>
  );
}
