import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';

/** Renders the first `maxCount` of `items`, and a button that reveals the rest. */
const TruncatedList = ({ items, maxCount, renderItem }) => {
  const { t } = useTranslation('briefings');
  const [isExpanded, setIsExpanded] = useState(false);
  // The button would take the space of a single hidden item.
  const isTruncated = !isExpanded && items.length > maxCount + 1;
  return (
    <>
      {(isTruncated ? items.slice(0, maxCount) : items).map(renderItem)}
      {isTruncated && (
        <Button
          variant="text"
          label={t('detail.showAll', { count: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};

export default TruncatedList;
