import { lazy, useState, type ComponentType } from 'react';

/**
 * A component whose code is fetched when it is first drawn, or earlier by `preload`. React's own
 * `lazy` shows the fallback for 300 ms even when the code is already there.
 */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => (loaded = await load());
  const Waiting = lazy(async () => ({ default: await preload() }));

  function OnDemand(props: Props) {
    // Chosen once, since another component in its place would lose its state.
    const [Shown] = useState(() => loaded ?? Waiting);
    return <Shown {...props} />;
  }
  return Object.assign(OnDemand, { preload });
}
