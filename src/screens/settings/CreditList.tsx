import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Divider } from '../components/Divider';
import type { Credit } from './credits';

export function CreditList({ credits }: { credits: Credit[] }): ReactElement {
  return (
    <>
      {credits.map(({ name, description }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <View accessible>
            <AppText variant="bodyMedium">{name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </View>
        </Fragment>
      ))}
    </>
  );
}
