import {useEffect, useState} from 'react';
import {View} from 'react-native';

/** Longer than the gap in a double tap, and about what it takes to see a new screen and act on it. */
const GUARDED_MS = 500;

/** Print comes up where Post was. This covers the screen for a moment, so that a double tap does not print. */
export function SecondTapGuard() {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), GUARDED_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!guarding) return null;
  return <View collapsable={false} className="absolute inset-0" />;
}
