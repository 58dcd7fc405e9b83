import { InputError } from '../../text/messages';
import { resolve } from '../declare';

export function optionLabel(input, option, { t, language, withSeparator }) {
  const label =
    option.names?.[language] ??
    (option.label ? withSeparator(option.label) : t(`options.${input.id}.${option.value}`));
  return option.retired ? t('retiredOption', { label }) : label;
}

function read(input, form, values, context) {
  const options = resolve(input.options, values, context);
  const find = wanted => options.find(({ value }) => value === wanted);
  const chosen = form.choices[input.id];
  const usual = resolve(input.default, values, context);
  const unknown = chosen !== undefined && !find(chosen) && !input.known?.includes(chosen);
  const option = unknown ? undefined : (find(chosen) ?? find(usual));
  return {
    options,
    option,
    value: option?.data ?? option?.value,
    error: unknown ? new InputError(input.id, 'unknownChoice', { chosen }) : undefined,
    isSet: option?.value !== usual,
    missing: !option && !unknown,
  };
}

const store = ({ input, option }) => ({ choices: { [input.id]: option?.value } });

const describe = ({ input, label, option, isSet }, display) =>
  option && !option.blank
    ? [
        {
          label,
          value: optionLabel(input, option, display),
          suffix: '',
          selfExplaining: true,
          stated: input.picker || input.modes || isSet,
        },
      ]
    : [];

export default { read, store, describe };
