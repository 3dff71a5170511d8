import { Fragment } from 'react';
import { View } from 'react-native';

import BottomSheet from './BottomSheet';
import Divider from './Divider';
import Icon from './Icon';
import ListRow from './ListRow';

/** A sheet that selects one of `options`: `{value, label, subtitle?, icon?, disabled?}`. */
const OptionSheet = ({ options, value, onChange, onClose, ...sheetProps }) => {
  const selectOption = option => {
    onClose();
    onChange(option.value);
  };

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {index > 0 && <Divider />}
            <ListRow
              role="radio"
              aria-checked={option.value === value}
              icon={option.icon}
              title={option.label}
              subtitle={option.subtitle}
              disabled={option.disabled}
              trailing={
                option.value === value && <Icon name="check" color="primary" />
              }
              onPress={() => selectOption(option)}
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
};

export default OptionSheet;
