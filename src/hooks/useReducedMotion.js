import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

export const useReducedMotion = () => {
  const [isReducedMotion, setIsReducedMotion] = useState(false);

  useEffect(() => {
    const loadSetting = async () => {
      if (await AccessibilityInfo.isReduceMotionEnabled()) {
        setIsReducedMotion(true);
      }
    };
    loadSetting();
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedMotion,
    );
    return () => subscription.remove();
  }, []);

  return isReducedMotion;
};
