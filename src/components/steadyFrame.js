import { createContext, memo, use } from 'react';

/** `Frame`, redrawn for its own props alone: new children reach their place inside it without it. */
export default function steadyFrame(Frame) {
  const Content = createContext(null);
  const Slot = () => use(Content);
  const slot = <Slot />;
  const MemoFrame = memo(Frame);
  return function SteadyFrame({ children, ...props }) {
    return (
      <Content value={children}>
        <MemoFrame {...props}>{slot}</MemoFrame>
      </Content>
    );
  };
}
