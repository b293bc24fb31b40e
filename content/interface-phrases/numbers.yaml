number0: صِفْرْ
number1: وَاحِدْ
number2: اِثْنَانْ
number3: ثَلَاثَةْ
number4: أَرْبَعَةْ
number5: خَمْسَةْ
number6: سِتَّةْ
number7: سَبْعَةْ
number8: ثَمَانِيَةْ
number9: تِسْعَةْ
number10: عَشَرَةْ
number11: أَحَدَ عَشَرْ
number12: اِثْنَا عَشَرْ
number13: ثَلَاثَةَ عَشَرْ
number14: أَرْبَعَةَ عَشَرْ
number15: خَمْسَةَ عَشَرْ
number16: سِتَّةَ عَشَرْ
number17: سَبْعَةَ عَشَرْ
number18: ثَمَانِيَةَ عَشَرْ
number19: تِسْعَةَ عَشَرْ
number20: عِشْرُونْ
