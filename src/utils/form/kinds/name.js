import { orError } from '../../text/messages';
import { readName } from '../../text/names';

function read({ id }, form) {
  const entry = form.fields[id];
  const text = entry?.text ?? '';
  const missing = text.trim() === '';
  const reading = missing ? {} : orError(() => ({ value: readName(text) }));
  return { path: ['fields', id], entry, text, missing, isSet: !missing, ...reading };
}

const store = ({ input, entry }) => ({ fields: { [input.id]: entry } });

const describe = ({ label, value }) => [{ label, value, suffix: '', stated: true }];

export default { read, store, describe };
