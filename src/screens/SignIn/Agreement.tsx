import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Text } from '../../component/ui/Text';

export function Agreement(): ReactElement {
  const navigation = useNavigation();
  return (
    <View>
      <Text variant="meta" color="muted">
        By signing in you accept the terms of use and the privacy policy.
      </Text>
      <View style={styles.links}>
        <Button variant="link" label="Terms of use" onPress={() => navigation.navigate('Terms')} />
        <Button
          variant="link"
          label="Privacy policy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
});
