import {useCallback, useRef} from 'react';
import {useTheme} from '../../../context/ThemeContext';
import {listQuestions} from '../../../forms/questions';

/** Pass `scrollRef` to the scroll view and `registerView` to the QuestionList. */
export const useScrollToError = form => {
  const {spacing, isReducedMotion} = useTheme();
  const scrollRef = useRef(null);
  const viewsRef = useRef({});

  const registerView = useCallback((name, view) => {
    viewsRef.current[name] = view;
  }, []);

  const scrollToFirstError = values => {
    const {name} = listQuestions(form, values).find(({errorCode}) => errorCode);
    const scrollView = scrollRef.current;
    viewsRef.current[name].measureLayout(
      scrollView.getInnerViewRef(),
      (_, top) =>
        scrollView.scrollTo({
          y: Math.max(top - spacing.md, 0),
          animated: !isReducedMotion,
        }),
    );
  };

  return {scrollRef, registerView, scrollToFirstError};
};
