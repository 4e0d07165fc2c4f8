import { getIn } from 'final-form';
import { useForm } from 'react-final-form';
import { useFormStatus } from './formStatus';

interface FieldList<Line> {
  /** The path of each line, such as `lines.0`. It serves as the line's key too. */
  names: string[];
  add(line: Line): void;
  remove(index: number): void;
}

export function useFieldList<Line>(name: string): FieldList<Line> {
  const form = useForm();
  const linesOf = (values: object = {}): Line[] => getIn(values, name) ?? [];
  const length = useFormStatus(({ values }) => linesOf(values).length);
  return {
    names: Array.from({ length }, (_, index) => `${name}.${index}`),
    add: line => form.change(name, [...linesOf(form.getState().values), line]),
    remove: index =>
      form.change(
        name,
        linesOf(form.getState().values).filter((_, at) => at !== index),
      ),
  };
}
