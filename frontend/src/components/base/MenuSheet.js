import { View } from 'react-native';

import Button from './Button';
import ListRow from './ListRow';
import Overlay from './Overlay';
import AppText from './AppText';

/** `items` holds ListRow props; falsy entries are left out. */
export default function MenuSheet({ title, items, onClose, children }) {
  return (
    <Overlay docked label={title} onClose={onClose}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
      <View>
        {items.filter(Boolean).map(({ key, ...item }) => (
          <ListRow key={key ?? item.label} {...item} />
        ))}
      </View>
      <Button kind="outline" label="Close" onPress={onClose} />
    </Overlay>
  );
}
