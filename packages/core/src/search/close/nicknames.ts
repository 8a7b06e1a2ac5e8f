/**
 * Model-labelled. An entry is `name/other form:nickname,nickname`, folded. The forms of one entry
 * count as one name, also across languages, since a Francisco may be Frank to his neighbours.
 */
export const NICKNAMES = `
  aaron:ron abigail:abby,abbie,gail abraham:abe,bram ada/adelaide/adeline:addie,della,heidi
  agnes:aggie,nessa alan/allen:al albert:al,bert,bertie alexander:alex,al,xander,sandy,lex,alec,sasha
  alexandra:alex,lexi,sandra,sandy,allie,sasha alexis:lexi,alex alfred:al,alf,alfie,fred alice/alison:ali,allie
  alvin:al amanda:mandy amelia:amy,millie,mia andrea:andi andrew:andy,drew angela/angelina:angie
  ann/anna/anne:annie,nan,nancy,nettie annabel:anna,belle anthony:tony antoinette/antonia:toni,nettie
  archibald:archie arnold:arnie arthur:art,artie ashley:ash augustus/augustine:gus,augie barbara:barb,barbie,babs
  barnabas/barnaby:barney bartholomew:bart beatrice:bea,trixie benedict:ben benjamin:ben,benny,benji
  bernadette/bernice:bernie bernard:bernie,barney bethany:beth beverly:bev bradley/bradford:brad
  brian/bryan:bri bridget:bridie,biddy calvin:cal cameron:cam candace:candy caroline/carolyn:carol,carrie,lynn
  cassandra:cassie,cass,sandy catherine/katherine/kathryn/katharine:kate,katie,kathy,kat,kay,kit,kitty
  cecilia:cece,celia,cissy charles:charlie,chuck,chas,chip charlotte:lottie,charlie chester:chet
  christian:chris christina/christine/kristin/kristen:chris,chrissy,christy,tina christopher:chris,kit,topher
  clarence:clare clifford/clifton:cliff clinton:clint constance:connie cornelius:neil,con curtis:curt
  cynthia:cindy daniel:dan,danny,dani danielle/daniela:dani david:dave,davy deborah/debra:deb,debbie
  delores:dee,lori dennis:denny desmond:des diana/diane:di dominic:dom,nick donald:don,donnie
  dorothy/dorothea:dot,dottie,dolly,dora douglas:doug dustin:dusty ebenezer:eben edgar:ed,eddie edith:edie
  edmund:ed,ned,ted edward:ed,eddie,ted,teddy,ned edwin:ed,eddie eleanor:ellie,nell,nora,ella elijah/elias:eli
  elizabeth:liz,lizzie,beth,betty,betsy,bess,bessie,eliza,libby,lisa,elsie ellen:nell,nellie,ellie
  emily/emma:em,emmy,millie emmanuel:manny ernest:ernie esther:essie,hettie eugene:gene evelyn:evie,eve
  ezekiel:zeke florence:flo,flossie frances:fran,frannie,fanny,frankie francis/franklin:frank,frankie
  frederick:fred,freddie,fritz,rick gabriel:gabe,gabo,gabi gabriela/gabrielle:gabby,gaby,ella genevieve:gen,ginny
  geoffrey/jeffrey:jeff,geoff george:georgie georgia/georgina:georgie,gina gerald/gerard:gerry,jerry
  geraldine:gerry,geri gertrude:gertie,trudy gilbert:gil,bert gordon:gordy grace:gracie gregory:greg
  gwendolyn:gwen,wendy harold:hal,harry harriet:hattie helen/helena:nell,nellie,lena henrietta:hettie,etta
  henry:hank,harry,hal herbert:herb,bert howard:howie hubert:hugh,bert irene:rene isaac:ike,zac
  isabella/isabelle:bella,izzy,belle jacob:jake,jay jacqueline:jackie james:jim,jimmy,jamie
  jane/janet/janice:jan,janie jason:jay jedidiah:jed jennifer:jen,jenny jeremiah/jeremy/jerome:jerry
  jessica:jess,jessie joan/joanna/joanne:jo,joanie john:jack,johnny jonathan:jon,jonny,nathan
  joseph:joe,joey josephine:jo,josie joshua:josh judith:judy,jude julia/julie/juliet:jules kathleen:kathy,kate,katie
  kenneth:ken,kenny kimberly:kim laura/lauren:laurie,lori lawrence/laurence:larry,laurie leonard:leo,len,lenny
  leslie/lester:les lillian:lily,lil linda/belinda/melinda:lindy,mindy,lynn lorraine:lori louis/lewis:lou,louie
  louise/louisa:lou,lulu lucas:luke lucille/lucinda:lucy,cindy madeline/madeleine/madison:maddie
  magdalene/magdalena:magda,lena,malena malcolm:mal marcus:mark margaret:maggie,meg,peg,peggy,marge,margie,madge,daisy,greta,rita,margo
  marjorie:marge,margie martha:marty,mattie martin:marty marvin:marv mary:molly,polly,mae,mamie
  matilda:tilly,mattie matthew:matt,matty maurice:mo,morrie maureen:mo maximilian/maxwell:max megan/meghan:meg
  melanie:mel melissa:mel,missy,lissa melvin:mel michael:mike,mikey,mick,mickey michelle:shelly,chelle
  mildred/millicent:millie mitchell:mitch montgomery:monty moses:mo natalie/natalia:nat,natasha,nati
  nathaniel/nathan:nate,nat nicholas/nicolas:nick,nicky,nico nicole:nikki,nicky norman:norm oliver:ollie
  olivia:liv,livvy oswald:ozzie pamela:pam patricia:pat,patty,patsy,trish,tricia patrick:pat,paddy,rick
  paul:paulie pauline:polly penelope:penny percival:percy peter:pete philip:phil,pip philippa:pippa
  priscilla:cilla,prissy prudence:prue rachel:rae randall/randolph:randy raymond:ray rebecca/rebekah:becky,becca,reba
  regina:gina reginald:reg,reggie richard:rich,richie,rick,ricky,dick robert:bob,bobby,rob,robbie,bert,robin
  roberta:bobbie roderick/rodney:rod roger:rodge ronald:ron,ronnie rose/rosemary/rosalind:rosie,roz
  rudolph:rudy russell:russ,rusty ruth:ruthie samantha:sam,sammy samuel:sam,sammy sandra:sandy
  sarah:sally,sadie sean/shawn/shaun sebastian:seb,sebas,bastian sidney:sid solomon:sol sophia:sophie,sofi
  stanley:stan stephanie:steph,stevie stephen/steven:steve,stevie stuart/stewart:stu susan/susanna/suzanne:sue,susie
  sylvester:sly tabitha:tabby tamara:tammy terence/terrance:terry theodore:ted,teddy,theo
  theresa:terry,tess,tessa,tracy thomas:tom,tommy timothy:tim,timmy tobias:toby valerie:val vernon:vern
  veronica:ronnie,vero victor:vic victoria:vicky,tori vincent:vince,vinny viola/violet:vi virginia:ginny,ginger
  vivian:viv wallace:wally walter:walt,wally wesley:wes wilhelmina:billie,mina,minnie,willa
  william:bill,billy,will,willie,liam winifred:winnie,freda zachary/zachariah:zach,zack

  adolfo:fito adriana:adri agustin:agus,tin alberto:beto,berto alejandra:ale,jandra alejandro/alexander:ale,alex,jandro,jano
  alfonso:poncho,fonso alfredo:fredo,fredy alicia:licha ana:anita andres/andrew:andy,andresito angel:gelo
  angeles:geli antonia:tona,toni antonio/anthony:tono,toni,tony anselmo:chemo araceli:cheli armando:mando
  arturo:turo asuncion:chon,asun aurelio:yeyo beatriz:bea,beti,ticha begona:bego benito:beni bernardo:berna
  candelaria:cande carlos/charles:carlitos,charly carmen:carmencita,menchu,carmela carolina:caro catalina:cata,cati
  cecilia:ceci,chila concepcion:concha,conchita,conchi,conny consuelo:chelo cristina:cris,tina cristobal:cris,tobal
  diego:dieguito dolores:lola,lolita,loli domingo:mingo eduardo/edward:lalo,edu,guayo elena:nena,lena
  emilio/emiliano:milo,emi encarnacion:encarna enrique/henry:quique,kike ernesto:neto esperanza:espe,pera,lancha
  esteban/stephen:teban,steve eugenia:maru,geni eugenio:geno federico:fede,kiko,lico felipe/philip:pipe
  fernanda:fer,nanda fernando:fer,nando francisca:paca,paquita,pancha,fran
  francisco/francis:paco,pancho,fran,curro,kiko,cisco,chico,frank gerardo:gera,lalo gilberto:beto,gil
  gloria:yoya gonzalo:chalo,gonza graciela:chela gregorio:goyo guadalupe:lupe,lupita,pita
  guillermo/william:memo,guille,willy gustavo:tavo,gus hector:teto hortensia:tencha humberto:beto
  ignacio:nacho,inaki inmaculada:inma isabel:chabela,chavela,isa,bel isidro:chilo jaime/james:jimmy javier/xavier:javi,xavi
  jesus:chuy,chucho,chus joaquin:quino,ximo jorge/george:coque,koke jose/joseph:pepe,pepito,chepe,cheo,joselito
  josefa/josefina:pepa,pepita,fina,chepa juan/john:juanito,juancho juana:juanita laura:lali leonardo:leo
  leticia:leti lorenzo:lencho lourdes:lulu lucia:luci,chia luis:lucho,luisito,wicho,guicho luisa:luchi luz:lucha,lucita
  manuel:manolo,manu,manny,lolo,meme manuela:manoli,nela marcelo:chelo margarita:marga,mago,rita
  maria/mary:mari,maruja,marita,maruca mauricio:mau,wicho mercedes:meche,merche miguel/michael:miguelito,migue,mike
  milagros:mila moises:moi monica:moni montserrat:montse,monse nicolas:nico,colas octavio:tavo pablo/paul:pablito
  patricia:pati,paty patricio:pato pedro/peter:perico,pedrito pilar:pili purificacion:puri rafael:rafa,falo
  ramon:moncho,mon raul:rulo refugio:cuca,cuco remedios:reme ricardo/richard:richi,ricky,rico
  roberto/robert:beto,tito rocio:chio rodolfo:fito,rudy rodrigo:rodri,rigo rosa:rosita rosario:charo,chayo
  salvador:chava,salva santiago:santi,chago,yago sergio:checo silvia:chivis socorro:coco,coyo soledad:sole,chole
  susana:susi teresa:tere,teresita tomas:tomasito,tom trinidad:trini valentina/valeria:vale vicente:chente
  ximena/jimena:xime yolanda:yoli josemaria:chema josemanuel:chema juanmanuel:juanma juancarlos:juanca
  juanjose:juanjo mariaisabel:maribel mariateresa:maite mariajose:majo marialuisa:marisa mariasoledad:marisol

  aleksandr/alexander:sasha,shura anastasia:nastya,stacy dmitry/dmitriy:dima ekaterina:katya evgeny/evgeniy:zhenya
  ivan:vanya maria:masha mikhail:misha nikolai:kolya olga:olya tatiana:tanya vladimir:vova,volodya
  konstantinos/constantine:kostas,dino,gus georgios/george:giorgos ioannis/john:giannis,yannis
  dimitrios:dimitris,mitsos nikolaos:nikos giuseppe:beppe,peppe giovanni:gianni johannes:hans
  katarzyna:kasia malgorzata:gosia
`;
