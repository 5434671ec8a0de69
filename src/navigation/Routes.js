import {createStackNavigator} from '@react-navigation/stack';
import {useState} from 'react';
import {inBoundary} from '../components/ScreenBoundary';
import Layers from '../components/sheets/Layers';
import {useServices} from '../hooks/useServices';
import Farewell from '../screens/account/Farewell';
import {
  NEWCOMER_SCREENS,
  SIGNED_OUT_SCREENS,
  WORKSPACE_SCREENS,
} from './screens';
import WorkspaceGate from './WorkspaceGate';

const Stack = createStackNavigator();

function Screens({screens, stackProps}) {
  return (
    <Layers>
      <Stack.Navigator screenLayout={inBoundary} {...stackProps}>
        <Stack.Group screenOptions={{headerShown: false}}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </Layers>
  );
}

export default function Routes({stackProps}) {
  const {person, farewell} = useServices();
  const [wasTold, setWasTold] = useState(false);
  if (farewell && !wasTold) {
    return <Farewell {...farewell} onClose={() => setWasTold(true)} />;
  }
  if (!person?.workspaceId) {
    return (
      <Screens
        screens={person ? NEWCOMER_SCREENS : SIGNED_OUT_SCREENS}
        stackProps={stackProps}
      />
    );
  }
  return (
    <WorkspaceGate>
      <Screens screens={WORKSPACE_SCREENS} stackProps={stackProps} />
    </WorkspaceGate>
  );
}
