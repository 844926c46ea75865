import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { preference } from '../../checklists/preferences';
import { useStore } from '../../hooks/useStore';
import useTimer from '../../hooks/useTimer';
import { playAction, playConfirmActions } from '../../services/feedback';
import Caption from '../Caption';
import ConfirmFace from '../home/ConfirmFace';
import Section from '../Section';
import Touchable from '../Touchable';
import PreferenceChips from './PreferenceChips';

const PREVIEW_MS = 1000;
const ROOM = { width: 240, height: 210 };
const GROUPS = [
  { name: 'buttonStyle', label: 'Button style' },
  { name: 'animationId', label: 'Animation', action: 'animation' },
  { name: 'soundId', label: 'Sound', action: 'sound' },
  { name: 'hapticId', label: 'Haptic pattern', action: 'haptic' },
];

/** The large button's look and effects, around a sample that previews them. */
export default function ButtonSettings({ isLocked }) {
  const look = useStore((state) => preference(state, 'buttonStyle'));
  const mark = useRef(null);
  const [previews, setPreviews] = useState(0);
  useTimer(previews, PREVIEW_MS, () => setPreviews(0));

  function preview(action) {
    const animate = (id) => mark.current?.play(id);
    setPreviews(previews + 1);
    if (action) playAction(action, animate);
    else playConfirmActions(animate);
  }

  return (
    <Section title="Confirming" isLocked={isLocked}>
      <Touchable aria-label="Preview a confirm" onPress={() => preview()} style={styles.sample}>
        <ConfirmFace
          look={look}
          room={ROOM}
          title="Preview"
          words={['Tap to try it']}
          standing={previews > 0 ? 'fresh' : 'open'}
          markRef={mark}
        />
      </Touchable>
      {GROUPS.flatMap(({ name, label, action }) => [
        <Caption key={label} text={label} />,
        <PreferenceChips key={name} name={name} label={label} onChosen={action && (() => preview(action))} />,
      ])}
    </Section>
  );
}

const styles = StyleSheet.create({ sample: { height: ROOM.height } });
