import { useState } from 'react';
import { ConfirmDialog } from '../../components/ui/Dialog';
import { FieldError } from '../../components/ui/FieldFrame';
import { useSetting } from '../../hooks/useSetting';
import { useT } from '../../hooks/useText';
import { CONTROLS, findControl } from '../../utils/gcode/controls';
import { LabelledChoice } from './SettingChoice';

export function ControlChoice() {
  const t = useT();
  const [control, change] = useSetting('control');
  const [asking, setAsking] = useState();
  const named = asking && { name: t(`controls.${asking}`) };
  return (
    <>
      <LabelledChoice
        name="control"
        hint={t('settings.controlHint')}
        options={CONTROLS.map(({ id }) => ({ value: id, label: t(`controls.${id}`) }))}
        value={control}
        onChoose={id => (findControl(id).needsConfirming ? setAsking(id) : change(id))}
      />
      {!findControl(control) && (
        <FieldError id="control" text={t('settings.unknownControl', { name: control })} />
      )}
      {asking && (
        <ConfirmDialog
          title={t('settings.confirmTitle', named)}
          message={t('settings.confirmMessage')}
          action={t('settings.confirm', named)}
          onConfirm={() => change(asking)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
