import { AccessibilityInfo } from 'react-native';
import { FakeXMLHttpRequest } from './FakeXMLHttpRequest';

global.XMLHttpRequest = FakeXMLHttpRequest;

// Animations would update components after a test has ended.
AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
