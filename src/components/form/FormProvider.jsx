import { createContext, useContext, useMemo, useState } from 'react';
import { SessionContext, SourceContext } from '../../hooks/formContext';
import { OptionList } from './OptionList';

const OptionsContext = createContext();

/** `{openPicker, messagesApart, gauges}` */
export const useFormOptions = () => useContext(OptionsContext);

/**
 * Gives its children an open form. With `messagesApart`, a readout shows the messages that a key
 * raises. `gauges` are the components that pickers may name.
 */
export function FormProvider({ session, messagesApart, gauges, children }) {
  const [pickerId, setPickerId] = useState();
  const options = useMemo(() => {
    function openPicker(id) {
      session.closeKeypad();
      setPickerId(id);
    }
    return { openPicker, messagesApart, gauges };
  }, [session, messagesApart, gauges]);
  // The list stands outside the scrolling body. There it survives a turn of the phone, and a browser
  // lets it scroll, which it would not inside another list.
  return (
    <SessionContext value={session}>
      <SourceContext value={session}>
        <OptionsContext value={options}>{children}</OptionsContext>
        {pickerId && <OptionList id={pickerId} onClose={() => setPickerId(undefined)} />}
      </SourceContext>
    </SessionContext>
  );
}
