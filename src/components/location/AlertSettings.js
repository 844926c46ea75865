import { ALERT_STYLES, RADIUS } from '../../checklists/fences';
import AppText from '../AppText';
import Chips from '../Chips';
import PillButton from '../PillButton';
import Section from '../Section';
import Slider from '../Slider';

export default function AlertSettings({ settings: { radiusM, alertStyle, volume }, onChange, onTest }) {
  const percent = Math.round(volume * 100);
  return (
    <>
      <Section title={`Radius: ${radiusM} m`} note="Alerts can come a few minutes after you leave.">
        <Slider
          label="Radius"
          valueText={`${radiusM} metres`}
          value={radiusM}
          {...RADIUS}
          onChange={(value) => onChange({ radiusM: value })}
        />
      </Section>
      <Section
        title="Alert"
        note="This volume applies while the app is open. In the background the alert follows the system volume, and a muted phone stays quiet."
      >
        <Chips
          label="Alert style"
          options={ALERT_STYLES}
          value={alertStyle}
          onChange={(value) => onChange({ alertStyle: value })}
        />
        <AppText bold>{`Volume: ${percent}%`}</AppText>
        <Slider
          label="Volume"
          valueText={`${percent}%`}
          value={percent}
          min={0}
          max={100}
          step={5}
          onChange={(value) => onChange({ volume: value / 100 })}
        />
        <PillButton look="soft" icon="bell" label="Test alert" onPress={onTest} />
      </Section>
    </>
  );
}
